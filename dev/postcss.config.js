// Metro can't bundle the images in Leaflet's CSS. They belong to controls that the app never shows.
const removeLeafletImages = {
  postcssPlugin: "remove-leaflet-images",
  Declaration(declaration) {
    if (declaration.value.startsWith("url(images/")) declaration.remove();
  },
};

module.exports = { plugins: [removeLeafletImages] };
