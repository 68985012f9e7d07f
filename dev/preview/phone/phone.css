html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}

html {
  background: black;
}

#root {
  display: flex;
  position: relative;
}

/* A phone draws neither scroll bars nor a focus ring around text fields. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* react-native-safe-area-context measures an element that is padded with env(safe-area-inset-*). */
[style*='safe-area-inset-top'] {
  padding: var(--insets) !important;
}

/* See scaleText.ts. */
[data-is-scaled] {
  font-size: var(--scaled-font-size) !important;
  line-height: var(--scaled-line-height) !important;
}

.status-bar,
.home-indicator {
  position: fixed;
  z-index: 100000;
  color: white;
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar {
  inset: 0 8% auto;
  display: flex;
  align-items: center;
  gap: 6px;
  font: 15px Poppins-Medium;
}

.status-bar time {
  flex: 1;
}

.home-indicator {
  inset: auto calc(50% - 67px) 8px;
  height: 5px;
  border-radius: 3px;
  background: currentcolor;
}

.viewfinder,
div.town-map {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

/* On a phone, a multiline TextInput grows with its text. */
textarea {
  field-sizing: content;
}
