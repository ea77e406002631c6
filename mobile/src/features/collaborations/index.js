export { useCollaborationAction } from './queries';
