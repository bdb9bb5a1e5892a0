@font-face {
  font-family: Inter-Light;
  src: url('../src/assets/fonts/Inter-Light.ttf');
}
@font-face {
  font-family: Inter-Regular;
  src: url('../src/assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../src/assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../src/assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../src/assets/fonts/Inter-Bold.ttf');
}

body {
  display: flex;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
}

#app {
  display: flex;
  flex: 1;
  min-width: 0;
}

#panel {
  display: none;
}

@media (min-width: 900px) {
  body {
    align-items: center;
    justify-content: center;
    gap: 48px;
    background: #d9d9de;
  }

  #app {
    flex: none;
    width: 390px;
    height: min(844px, 100dvh - 48px);
    overflow: hidden;
    border-radius: 22px;
    box-shadow: 0 0 0 10px #1c1c21;
  }

  #panel {
    display: grid;
    gap: 12px;
    width: 240px;
    color: #1c1c21;
    font: 14px/20px Inter-Regular;
    accent-color: #0a6b63;
  }

  #panel h1 {
    margin: 0;
    font: 20px/26px Inter-SemiBold;
  }

  #panel button {
    padding: 12px;
    border: 0;
    border-radius: 8px;
    background: #fff;
    color: #0a6b63;
    font: 14px Inter-SemiBold;
    cursor: pointer;
  }
}
