import { isCommonPassword } from './common-passwords';

const NAMES = ['c.vasseur', 'Dr Claire Vasseur'];

test.each([
  'password1234',
  'Password2027!',
  'Mot de passe 1',
  'azertyuiop12',
  'azertyuiopqsdfgh',
  '123456789012',
  'aaaaaaaaaaaaa',
  '!!!!!!!!!!!!',
  'sunshinesunshine',
  'Télé-expertise 2027',
  'ClaireVasseur1',
  'c.vasseur-2027',
])('"%s" is common', (password) => {
  expect(isCommonPassword(password, NAMES)).toBe(true);
});

test.each([
  'lantern orchid gravel',
  'xK7#pQ2m!vR9',
  'le héron boit à minuit',
  '東京の雨と青い自転車の午後',
])('"%s" is not common', (password) => {
  expect(isCommonPassword(password, NAMES)).toBe(false);
});
