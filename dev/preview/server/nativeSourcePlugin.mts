import { transformAsync, types, type PluginObj } from '@babel/core';
import type { Plugin } from 'vite';

/** react-native-web drops `maxFontSizeMultiplier`; phone/scaleText.ts reads it from a data attribute. */
const mirrorMaxFontScale: PluginObj = {
  visitor: {
    JSXAttribute(path) {
      const { name, value } = path.node;
      if (
        name.name === 'maxFontSizeMultiplier' &&
        types.isJSXExpressionContainer(value) &&
        types.isExpression(value.expression)
      ) {
        const dataSet = types.objectExpression([
          types.objectProperty(
            types.identifier('maxFontScale'),
            value.expression,
          ),
        ]);
        path.insertAfter(
          types.jsxAttribute(
            types.jsxIdentifier('dataSet'),
            types.jsxExpressionContainer(dataSet),
          ),
        );
      }
    },
  },
};

/** Runs Babel on the few source files that contain worklets or limit their font scale. */
export const nativeSourcePlugin: Plugin = {
  name: 'native-source',
  enforce: 'pre',
  transform: {
    filter: {
      id: { include: /\.tsx?$/, exclude: /node_modules/ },
      code: /react-native-(reanimated|gesture-handler|worklets)|maxFontSizeMultiplier/,
    },
    async handler(code, id) {
      const result = await transformAsync(code, {
        filename: id,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: ['typescript', 'jsx'] },
        plugins: [mirrorMaxFontScale, 'react-native-worklets/plugin'],
      });
      return { code: result?.code ?? code, map: result?.map };
    },
  },
};
