export const fonts = {
  medium: 'PlusJakartaSans-Medium',
  semiBold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
  serif: 'Lora-Bold',

  // Print engines cannot see the app's own fonts.
  print: 'Helvetica, Arial, sans-serif',
};

const face = (fontFamily, fontSize, lineHeight) => ({ fontFamily, fontSize, lineHeight });

export const type = {
  headline: { ...face(fonts.serif, 30, 40), letterSpacing: -0.5 },
  title: face(fonts.bold, 22, 30),
  heading: face(fonts.bold, 18, 25),
  number: face(fonts.bold, 43, 53),
  unit: face(fonts.semiBold, 16, 22),
  label: face(fonts.bold, 16, 22),
  button: face(fonts.semiBold, 17, 22),
  strong: face(fonts.bold, 15, 21),
  body: face(fonts.medium, 15, 22),
  input: face(fonts.medium, 16, 22),
  caption: face(fonts.medium, 13, 18),
  tag: face(fonts.semiBold, 13, 18),
  axis: face(fonts.medium, 12, 14),
};

// The Jakarta files have no contextual alternates, which would draw the MRN 3x7 as 3×7. React Native's
// renderer ignores the style that turns them off.
export const fontFiles = {
  [fonts.medium]: require('../assets/fonts/PlusJakartaSans-Medium.ttf'),
  [fonts.semiBold]: require('../assets/fonts/PlusJakartaSans-SemiBold.ttf'),
  [fonts.bold]: require('../assets/fonts/PlusJakartaSans-Bold.ttf'),
  [fonts.serif]: require('../assets/fonts/Lora-Bold.ttf'),
};
