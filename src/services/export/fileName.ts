import { collapseWhitespace } from '../../utils/strings';

// 60 code points stay under the 255-byte limit of file systems even at four bytes each.
const MAX_BASE_NAME_LENGTH = 60;

/** A safe file name that keeps the title's script. URI delimiters go too, as files have URIs. */
export function buildFileName(title: string, extension: string): string {
  const safeTitle = collapseWhitespace(
    title.replace(/[\p{Cc}\p{Cs}\u202A-\u202E\u2066-\u2069/\\:*?"<>|#%[\]{}^`]/gu, ' '),
  );
  const baseName = [...safeTitle]
    .slice(0, MAX_BASE_NAME_LENGTH)
    .join('')
    .replace(/^[. ]+|[. ]+$/g, '');
  return `${baseName || 'Composition'}.${extension}`;
}
