export const alerts = {
  title: 'A spot is free nearby',
  body: '{{street}}, {{distance}} away.',
  bodyWithCondition: '{{street}}, {{distance}} away. {{condition}}.',
};
