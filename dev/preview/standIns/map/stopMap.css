.stop-map {
  position: absolute;
  inset: 0;
  /* Keeps Leaflet's z-indexes below the app's sheet and buttons. */
  isolation: isolate;
  outline-offset: -2px;
}

.stop-map-marker,
.stop-map-district {
  position: absolute;
  display: flex;
  width: max-content;
  transform: translate(-50%, -50%);
}

button.stop-map-marker {
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
  pointer-events: auto;
}

.stop-map-district {
  font: 10px 'Inter-Medium';
  letter-spacing: 0.8px;
  text-transform: uppercase;
  paint-order: stroke;
  -webkit-text-stroke-width: 3px;
}

.stop-map-district::before {
  content: attr(data-name);
}
