export function CategoryScreen(): null {
  return null;
}
