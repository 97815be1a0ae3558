import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  type ConfigPlugin,
  type Mod,
} from 'expo/config-plugins';

type ResourceMod = Mod<AndroidConfig.Resources.ResourceXML>;

const name = 'colorAccent';

function createColorMod(value: string): ResourceMod {
  return (config) => ({
    ...config,
    modResults: AndroidConfig.Colors.assignColorValue(config.modResults, { name, value }),
  });
}

const addThemeAttribute: ResourceMod = (config) => ({
  ...config,
  modResults: AndroidConfig.Styles.assignStylesValue(config.modResults, {
    add: true,
    parent: AndroidConfig.Styles.getAppThemeGroup(),
    name,
    value: `@color/${name}`,
  }),
});

/** Replaces AppCompat's teal in the date and time dialogs, the text cursor and selection handles. */
const withAndroidAccentColor: ConfigPlugin<{ light: string; dark: string }> = (config, colors) => {
  config = withAndroidColors(config, createColorMod(colors.light));
  config = withAndroidColorsNight(config, createColorMod(colors.dark));
  return withAndroidStyles(config, addThemeAttribute);
};

export default withAndroidAccentColor;
