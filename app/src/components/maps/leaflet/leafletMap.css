/* The custom properties come from the theme, through LeafletMap.tsx. */
.map-root,
.map-canvas {
  position: absolute;
  top: 0;
  left: 0;
  z-index: 0;
  width: 100%;
  height: 100%;
}

.map-root,
.map-root .leaflet-container {
  background: var(--recess);
  font-family: var(--font-family), sans-serif;
  -webkit-tap-highlight-color: transparent;
  -webkit-user-select: none;
  user-select: none;
}

.map-root button {
  padding: 0;
  border: 0;
  background: none;
  font: inherit;
  cursor: pointer;
}

.map-root button:active {
  opacity: 0.7;
}

.map-pin {
  position: absolute;
  bottom: 6px;
  display: flex;
  align-items: flex-end;
  justify-content: center;
  min-width: var(--touch-size);
  min-height: var(--touch-size);
  transform: translateX(-50%);
}

.map-pin-bubble {
  position: relative;
  padding: 4px 8px;
  border: 1.5px solid var(--tone);
  border-radius: 12px;
  background: var(--card);
  box-shadow: var(--shadow);
  color: var(--tone);
  text-align: center;
  white-space: nowrap;
}

.map-pin-bubble[data-selected='true'] {
  background: var(--tone);
  color: var(--card);
}

.map-pin-bubble::after {
  content: '';
  position: absolute;
  top: 100%;
  left: 50%;
  border: 6px solid transparent;
  border-top-color: var(--tone);
  transform: translateX(-50%);
}

.map-pin-label {
  display: block;
  max-width: 200px;
  overflow: hidden;
  font-size: 13px;
  line-height: 1.3;
  text-overflow: ellipsis;
}

.map-pin-caption {
  display: block;
  font-size: 11px;
  line-height: 1.2;
}

.map-position {
  position: absolute;
  width: 14px;
  height: 14px;
  border: 3px solid var(--card);
  border-radius: 50%;
  background: var(--info);
  box-shadow: 0 0 0 6px var(--info-tint);
  transform: translate(-50%, -50%);
}

.map-zoom {
  position: absolute;
  top: 12px;
  right: 12px;
  border-radius: 16px;
  background: var(--card);
  box-shadow: var(--shadow);
}

.map-root .map-zoom button {
  display: block;
  width: var(--touch-size);
  height: var(--touch-size);
  color: var(--brand);
  font-size: 22px;
}

.map-attribution {
  position: absolute;
  top: 0;
  left: 0;
  max-width: 75%;
  padding: 4px 8px 4px 16px;
  border-bottom-right-radius: 8px;
  background: var(--card);
  color: var(--text-secondary);
  font-size: 11px;
}
