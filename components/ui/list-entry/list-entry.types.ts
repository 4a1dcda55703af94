export interface ListEntryProps {
  title: string;
  detail?: string;
  /** Set on each of a group of which one is chosen. */
  selected?: boolean;
  onPress: () => void;
}
