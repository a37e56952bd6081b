@font-face {
  font-family: 'BIZUDPGothic-Regular';
  src: url('../../assets/fonts/BIZUDPGothic-Regular.ttf');
}

@font-face {
  font-family: 'BIZUDPGothic-Bold';
  src: url('../../assets/fonts/BIZUDPGothic-Bold.ttf');
}

#root {
  display: flex;
  height: 100dvh;
  overflow: hidden;
}
