@font-face {
  font-family: "Roboto-Regular";
  src: url("../src/assets/fonts/web/Roboto-Regular.woff2") format("woff2");
}
@font-face {
  font-family: "Roboto-Medium";
  src: url("../src/assets/fonts/web/Roboto-Medium.woff2") format("woff2");
}
@font-face {
  font-family: "Roboto-Bold";
  src: url("../src/assets/fonts/web/Roboto-Bold.woff2") format("woff2");
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  background: #d6ecf6;
  color-scheme: light dark;
}

@media (prefers-color-scheme: dark) {
  body {
    background: #000;
  }
}

#root {
  display: flex;
  justify-content: center;
}
