/** Whether the radio is up, which does not promise that the institute answers. */
export type Connectivity = {
  isConnected: () => boolean;
  subscribe: (onChange: () => void) => () => void;
};
