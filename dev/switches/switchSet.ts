export type SwitchSet<Values> = {
  defaults: Values;
  /** The panel's groups of buttons, and what each button sets. */
  panel: Record<string, Record<string, Partial<Values>>>;
};
