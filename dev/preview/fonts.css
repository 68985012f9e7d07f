@font-face {
  font-family: Poppins-Regular;
  src: url(../../assets/fonts/Poppins-Regular.ttf);
}

@font-face {
  font-family: Poppins-Medium;
  src: url(../../assets/fonts/Poppins-Medium.ttf);
}

@font-face {
  font-family: Poppins-SemiBold;
  src: url(../../assets/fonts/Poppins-SemiBold.ttf);
}

@font-face {
  font-family: FontAwesome6Free-Solid;
  font-weight: 100 900;
  src: url(@react-native-vector-icons/fontawesome6/fonts/FontAwesome6_Solid.ttf);
}
