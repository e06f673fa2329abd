@font-face {
  font-family: 'BricolageGrotesque-Bold';
  src: url('/assets/fonts/BricolageGrotesque-Bold.ttf');
}
@font-face {
  font-family: 'BricolageGrotesque-ExtraBold';
  src: url('/assets/fonts/BricolageGrotesque-ExtraBold.ttf');
}
@font-face {
  font-family: 'Inter-Regular';
  src: url('/assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: 'Inter-Medium';
  src: url('/assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: 'Inter-SemiBold';
  src: url('/assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: 'IBMPlexMono-Medium';
  src: url('/assets/fonts/IBMPlexMono-Medium.ttf');
}
@font-face {
  font-family: 'antoutline';
  src: url('/vendor/@ant-design/icons-react-native/fonts/antoutline.ttf');
}
@font-face {
  font-family: 'antfill';
  src: url('/vendor/@ant-design/icons-react-native/fonts/antfill.ttf');
}
