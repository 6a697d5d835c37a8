import { Sheet, type SheetProps } from '../../../components/ui/Sheet';
import type { CompositionSummary } from '../../../services/library/summary';
import { ItemActions } from './ItemActions';

export function ItemMenuSheet({
  summary,
  onClose,
}: SheetProps & { readonly summary: CompositionSummary }) {
  return (
    <Sheet title={summary.title} onClose={onClose}>
      <ItemActions summary={summary} onClose={onClose} />
    </Sheet>
  );
}
