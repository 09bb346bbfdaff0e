import type { alerts as english } from '../en/alerts';

export const alerts: typeof english = {
  title: 'Une place est libre à proximité',
  body: '{{street}}, à {{distance}}.',
  bodyWithCondition: '{{street}}, à {{distance}}. {{condition}}.',
};
