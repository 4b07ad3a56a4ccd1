// The two files by which a phone learns that this server's links belong to the app.

const assetLinks = ({ id, fingerprints }) => [
  {
    relation: ['delegate_permission/common.handle_all_urls'],
    target: { namespace: 'android_app', package_name: id, sha256_cert_fingerprints: fingerprints },
  },
];

const siteAssociation = id => ({
  applinks: { details: [{ appIDs: [id], components: [{ '/': '/app/*' }] }] },
});

export const appLinks = async (app, { settings: { androidApp, iosAppId } }) => {
  if (androidApp) app.get('/.well-known/assetlinks.json', async () => assetLinks(androidApp));
  if (iosAppId) {
    app.get('/.well-known/apple-app-site-association', async () => siteAssociation(iosAppId));
  }
};
