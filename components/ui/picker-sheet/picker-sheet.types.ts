import type { EmptyStateProps } from '../empty-state/empty-state';

export interface PickerOption {
  id: string;
  label: string;
  detail?: string;
}

export interface PickerSheetProps {
  title: string;
  /** The options that match a search. An empty query gives them all. */
  optionsFor: (query: string) => PickerOption[];
  selectedId?: string;
  /** Shown when there is nothing to pick at all. */
  empty?: EmptyStateProps;
  onPick: (id: string) => void;
  onClose: () => void;
}
