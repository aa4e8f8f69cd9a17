export function ArticleScreen(): null {
  return null;
}
