const APP_LINK_PATHS = ['/i/*', '/c/*', '/e/*', '/m/*'];

/** Lets the Android app open this host's links and use its passkeys. */
export function buildAssetLinks({ androidPackageName, androidCertFingerprints }) {
  return [
    {
      relation: [
        'delegate_permission/common.handle_all_urls',
        'delegate_permission/common.get_login_creds',
      ],
      target: {
        namespace: 'android_app',
        package_name: androidPackageName,
        sha256_cert_fingerprints: androidCertFingerprints,
      },
    },
  ];
}

/** Lets the iOS app open this host's links and use its passkeys. */
export function buildAppleAppSiteAssociation({ iosTeamId, iosBundleId }) {
  const appIds = [iosTeamId ? `${iosTeamId}.${iosBundleId}` : iosBundleId];
  return {
    applinks: {
      details: [{ appIDs: appIds, components: APP_LINK_PATHS.map((path) => ({ '/': path })) }],
    },
    webcredentials: { apps: appIds },
  };
}
