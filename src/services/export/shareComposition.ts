import type { Composition } from '../../music/model';
import type { Script } from '../../music/notation';
import { writeNotation } from '../../music/text';
import type { AppServices } from '../appServices';
import { writeCompositionFile } from '../storage/compositionFile';
import { buildFileName } from './fileName';
import { buildPdfHtml } from './pdfDocument';
import type { PdfFonts } from './pdfStyles';

export function shareAsText(
  { files }: AppServices,
  composition: Composition,
  script: Script,
): Promise<void> {
  return files.shareMessage(
    buildFileName(composition.title, 'txt'),
    writeNotation(composition, script),
  );
}

export function shareAsFile({ files }: AppServices, composition: Composition): Promise<void> {
  return files.shareText(
    buildFileName(composition.title, 'json'),
    'application/json',
    writeCompositionFile(composition),
  );
}

export async function shareAsPdf(
  { files }: AppServices,
  composition: Composition,
  script: Script,
  fontAssets: Readonly<Record<keyof PdfFonts, number>>,
): Promise<void> {
  const [regular, semiBold, devanagari] = await Promise.all([
    files.readAssetAsBase64(fontAssets.regular),
    files.readAssetAsBase64(fontAssets.semiBold),
    files.readAssetAsBase64(fontAssets.devanagari),
  ]);
  await files.sharePdf(
    buildFileName(composition.title, 'pdf'),
    buildPdfHtml(composition, script, { regular, semiBold, devanagari }),
  );
}
