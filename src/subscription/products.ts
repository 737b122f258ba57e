/** The same ids are registered in App Store Connect and the Play Console. */
export const PRODUCT_IDS = {
  annual: 'app.evenbench.pro.annual',
  monthly: 'app.evenbench.pro.monthly',
};
