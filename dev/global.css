@tailwind base;
@tailwind components;
@tailwind utilities;

/* A phone's scroll bars take no room. */
#root * {
  scrollbar-width: none;
}
