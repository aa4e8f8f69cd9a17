export function KnowledgeScreen(): null {
  return null;
}
