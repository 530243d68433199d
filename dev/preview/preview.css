@font-face {
  font-family: Barlow-SemiBold;
  src: url(/Barlow-SemiBold.ttf);
}
@font-face {
  font-family: Inter-Regular;
  src: url(/Inter-Regular.ttf);
}
@font-face {
  font-family: Inter-SemiBold;
  src: url(/Inter-SemiBold.ttf);
}
@font-face {
  font-family: antoutline;
  src: url(/antoutline.ttf);
}
@font-face {
  font-family: antfill;
  src: url(/antfill.ttf);
}

body {
  margin: 0;
  background: #2a2a2d;
  color: #f5f3ef;
  color-scheme: dark;
  font: 13px Inter-Regular;
}

#root {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 32px;
  padding: 16px;
}

.phone {
  position: relative;
  flex: none;
  overflow: clip;
  border-radius: 44px;
  background: #000;
  user-select: none;
}

.screen {
  position: absolute;
  inset: 0;
  isolation: isolate;
}

.screen[inert],
.screen[inert] * {
  visibility: hidden !important;
}

/* As on a phone, a fling turns one page. */
.phone * {
  scroll-snap-stop: always;
}

.phone .dragged {
  scroll-snap-type: none;
}

.phone .dragged * {
  pointer-events: none !important;
}

/* react-native-web ignores allowFontScaling. */
[style*='antoutline'],
[style*='antfill'] {
  text-size-adjust: 100%;
}

.notch,
.home-indicator {
  position: absolute;
  left: 50%;
  translate: -50%;
  border-radius: 20px;
  pointer-events: none;
}

.notch {
  width: 110px;
  height: 32px;
  background: #000;
}

.home-indicator {
  bottom: 7px;
  width: 134px;
  height: 5px;
  background: #d9d9d9;
}

aside {
  width: 300px;
}

aside h1 {
  margin: 8px 0;
  font: 20px Barlow-SemiBold;
}

aside fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  min-width: 0;
  margin: 0 0 8px;
  border: 1px solid #3d3d42;
  border-radius: 12px;
}

aside legend {
  color: #a09e99;
}

aside label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  width: 100%;
  white-space: nowrap;
}

aside input {
  min-width: 0;
}

/* Beside the controls, the phone stays in view while they scroll. */
@media (min-width: 800px) and (min-height: 441px) {
  .phone {
    position: sticky;
    top: 16px;
  }
}

/* In a phone-sized window the app fills it, and the controls follow below. */
@media (max-width: 440px), (max-height: 440px) {
  #root {
    padding: 0;
  }
  .phone {
    border-radius: 0;
  }
}
