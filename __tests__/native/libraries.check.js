import { parse as parsePlist } from 'plist';
import { SERVICE_TYPE } from '../../protocol/discovery.js';
import { captures, check, replacing } from './support/projectFiles.js';

// The App Store refuses an app that links one of these without its text, even if it is never called.
const PERMISSION_TEXTS = {
  NSPhotoLibraryUsageDescription: /\[PH(PhotoLibrary|Asset) /,
  NSLocalNetworkUsageDescription: /nw_browser_create/,
};

function libraryProblems(project) {
  const info = parsePlist(project.text('ios/Woodnote/Info.plist'));
  const sources = project.matching(/\.(m|mm|swift)$/);
  return [
    ...Object.entries(PERMISSION_TEXTS)
      .filter(([key]) => !info[key])
      .flatMap(([key, call]) =>
        sources
          .filter(({ text }) => call.test(text))
          .map(({ path }) => `${path} needs ${key}`),
      ),
    ...[`_${SERVICE_TYPE}._tcp`]
      .filter(type => !info.NSBonjourServices.includes(type))
      .map(type => `${type} is not in NSBonjourServices`),
    ...project.matching(/\.podspec$/).flatMap(({ text }) =>
      captures(text, /\.frameworks += "(\w+)"/g)
        .filter(name => captures(text, /\.name += "(\w+)"/g).includes(name))
        .map(name => `the pod ${name} hides the framework that it links`),
    ),
  ];
}

check('the iOS project gives its libraries what they need', libraryProblems, [
  [
    'a missing photo permission text',
    replacing('Info.plist', 'NSPhotoLibrary', 'NSCamera'),
    /needs NSPhotoLibraryUsageDescription/,
  ],
  [
    'a missing local network permission text',
    replacing('Info.plist', 'NSLocalNetwork', 'NSCamera'),
    /needs NSLocalNetworkUsageDescription/,
  ],
  [
    'a service type that iOS would not look for',
    replacing('Info.plist', '._tcp', '._udp'),
    /_woodnote._tcp is not in/,
  ],
  [
    'a pod named as a system framework',
    replacing('.podspec', '"RNWatch', '"Watch'),
    /WatchConnectivity hides/,
  ],
]);
