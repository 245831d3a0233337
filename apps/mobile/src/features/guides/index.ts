export { ArticleScreen } from './ArticleScreen';
export { GuideIndexScreen } from './GuideIndexScreen';
export { GuidesScreen } from './GuidesScreen';
