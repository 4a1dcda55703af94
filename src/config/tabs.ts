export type TabParams = {
  Messages: undefined;
  Platforms: undefined;
  Inputs: undefined;
  Scripts: undefined;
  Workflow: { platformId?: string } | undefined;
  About: undefined;
};
