export { joinParagraphs } from './paragraphs';
export { ShareButton } from './ShareButton';
