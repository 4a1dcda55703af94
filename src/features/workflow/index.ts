export { WorkflowScreen } from './screens/workflow.screen';
