.map-view.leaflet-container {
  position: absolute;
  inset: 0;
  z-index: 0;
  background: #e5e3df;
  user-select: none;
}

.map-rectangle {
  shape-rendering: crispEdges;
}

.map-dot {
  box-sizing: border-box;
  width: 100%;
  height: 100%;
  border: 3px solid;
  border-radius: 50%;
}

/* Leaflet's own blending draws white seams between zoom levels. */
.map-view.leaflet-container img.leaflet-tile {
  mix-blend-mode: normal;
}
