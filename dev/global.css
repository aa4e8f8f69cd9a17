@tailwind base;
@tailwind components;
@tailwind utilities;

/* A phone's scroll bars take no room. */
#root * {
  scrollbar-width: none;
}

/* As on a phone: text may be narrower than its longest word, and titles grow only so far. */
:where([dir="auto"]:not([aria-hidden])) {
  min-width: 0;
}
body .text-3xl {
  font-size: min(1.875rem, 36px);
  line-height: 1.17;
}
body .text-2xl {
  font-size: min(1.375rem, 33px);
  line-height: 1.23;
}
body .text-xl {
  font-size: min(1.1875rem, 33px);
  line-height: 1.26;
}

/* The sheet library repeats the title in a heading of its own, which only has to label the dialog. */
[data-vaul-drawer] h2 {
  display: none;
}
