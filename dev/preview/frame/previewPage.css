.preview-page {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 56px;
  padding: 24px;
  overflow: auto;
  background: #dfe3ea;
  color: #1f1f1f;
  font:
    14px/1.45 system-ui,
    sans-serif;
}

.phone-frame {
  position: relative;
  overflow: hidden;
  border-radius: 44px;
  background: #000000;
  box-shadow:
    0 0 0 10px #141414,
    0 16px 40px 8px rgb(0 0 0 / 25%);
  transform-origin: top left;
}

.phone-frame iframe {
  display: block;
  border: 0;
}

/* The camera cut-out and the home indicator. */
.phone-frame::before,
.phone-frame::after {
  content: '';
  position: absolute;
  z-index: 1;
  left: 50%;
  border-radius: 16px;
  transform: translateX(-50%);
  pointer-events: none;
}

.phone-frame::before {
  top: 10px;
  width: 108px;
  height: 28px;
  background: #141414;
}

.phone-frame::after {
  bottom: 8px;
  width: 134px;
  height: 5px;
  background: #8c8c8c;
}

.lock-screen {
  position: absolute;
  inset: 0;
  padding: 64px 16px 32px;
  overflow: auto;
  background: #112545;
  color: #ffffff;
  font-size: 16px;
}

.lock-screen h2 {
  margin: 24px 0 8px;
  font-size: 18px;
}

.lock-screen button {
  display: grid;
  width: 100%;
  margin-bottom: 8px;
  padding: 12px 16px;
  border: 0;
  border-radius: 20px;
  background: #f0f0f0;
  color: #1f1f1f;
  font: inherit;
  text-align: start;
  cursor: pointer;
}

.lock-screen time {
  color: #595959;
  font-size: 13px;
}

.preview-panel {
  width: 340px;
  border-radius: 14px;
  background: #ffffff;
}

.preview-panel > * {
  padding: 16px 20px;
}

.preview-panel > * + * {
  border-top: 1px solid #ececec;
}

.preview-panel :is(h1, h2, h3, p, ul) {
  margin: 0;
  padding: 0;
  list-style: none;
}

.preview-panel h1 {
  font-size: 18px;
}

.preview-panel :is(h2, label) {
  font-size: 16px;
  font-weight: 600;
}

.preview-panel h3 {
  margin-top: 12px;
  font-size: 14px;
  font-weight: 600;
}

.preview-panel p {
  margin-top: 4px;
  color: #595959;
}

.preview-panel code {
  color: #0958d9;
  font-size: 13px;
  line-height: 24px;
  overflow-wrap: anywhere;
  user-select: all;
}

.preview-switch {
  display: flex;
  align-items: center;
  justify-content: space-between;
  cursor: pointer;
}

.preview-switch input {
  width: 48px;
  height: 28px;
  margin: 0;
  border-radius: 14px;
  background: radial-gradient(circle, #ffffff 10.5px, transparent 11.5px) left / 28px no-repeat
    #8c8c8c;
  transition: background 0.15s;
  appearance: none;
  cursor: inherit;
}

.preview-switch input:checked {
  background-color: #0958d9;
  background-position: right;
}

/* A select's options inherit the transparent colours of the app's picker, unlike Android's dialog. */
option {
  color: canvastext;
  background: canvas;
}

/* A multiline input grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}
