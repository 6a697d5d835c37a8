interface DialogAction {
  readonly label: string;
  readonly isDestructive?: boolean;
  readonly onPress: () => void;
}

export interface DialogRequest {
  readonly title: string;
  readonly message: string;
  /** A Cancel button is added. With no actions, the dialog has only OK. */
  readonly actions?: readonly DialogAction[];
}
