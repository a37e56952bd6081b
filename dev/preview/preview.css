@import '../../global.css';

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

/* react-native-web ignores `thumbColor` while a switch is on. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}
