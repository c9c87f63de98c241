export { CommentComposer } from './components/CommentComposer';
export { CommentList } from './components/CommentList';
