.preview-map {
  position: absolute;
  inset: 0;
  isolation: isolate;
}

.preview-map .maplibregl-map {
  height: 100%;
}

.preview-map .maplibregl-canvas {
  outline: none;
}

.preview-map .maplibregl-marker {
  white-space: nowrap;
}

.preview-map .maplibregl-ctrl-bottom-left {
  bottom: calc(var(--map-inset-bottom) + 6px);
  left: 10px;
}

.preview-map .maplibregl-ctrl.maplibregl-ctrl-attrib {
  border-radius: 4px;
  background: rgb(255 255 255 / 70%);
  color: #3b4250;
  font: 10px/14px PretendardStd-Regular;
}
