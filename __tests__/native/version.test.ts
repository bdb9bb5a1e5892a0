import { version } from '../../package.json';
import { readText } from './projectFiles';

describe('the package.json version', () => {
  it('equals the Android versionName', () => {
    expect(readText('android/app/build.gradle')).toContain(
      `versionName "${version}"`,
    );
  });

  it('equals MARKETING_VERSION in both Xcode configurations', () => {
    const marketingVersions = readText(
      'ios/Tenfold.xcodeproj/project.pbxproj',
    ).match(/(?<=MARKETING_VERSION = )[^;]+/g);

    expect(marketingVersions).toEqual([version, version]);
  });
});
