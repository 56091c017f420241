import javascript from "@eslint/js";
import importPlugin from "eslint-plugin-import";
import reactHooks from "eslint-plugin-react-hooks";
import typescript from "typescript-eslint";

const TEST_FILES = ["**/*.test.{ts,tsx}", "test/**", "playwright*.config.ts"];
const JAVASCRIPT_FILES = ["**/*.{js,mjs}"];

/** For each directory of src/, the other directories that it may import besides src/types. */
const ALLOWED_IMPORTS = {
  types: [],
  theme: [],
  domain: [],
  platform: ["widgets"],
  database: ["domain"],
  services: ["database", "domain"],
  store: ["services", "database", "domain"],
  hooks: ["store", "services", "domain"],
  components: ["theme", "domain"],
  screens: ["hooks", "components", "theme", "domain"],
  navigation: ["screens", "hooks", "components", "theme", "domain"],
  widgets: ["theme", "domain"],
};

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
    target: `./src/${directory}`,
    from: "./src",
    except: [...new Set([directory, "types", ...allowedDirectories])].map((name) => `./${name}`),
  })),
  { target: "./server", from: "./src", except: ["./domain", "./types"] },
  { target: "./src", from: "./server" },
  {
    target: ["./src", "./server", "./modules", "./plugins", "./scripts", "./App.tsx", "./index.ts"],
    from: ["./dev", "./test", "./bench"],
  },
];

export default typescript.config(
  { ignores: ["dist", "ios", "android", "**/public/vendor", "test-results", ".cache", "**/.expo"] },
  javascript.configs.recommended,
  typescript.configs.recommendedTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    plugins: { import: importPlugin },
    settings: { "import/resolver": { node: { extensions: [".ts", ".tsx", ".js"] } } },
    rules: {
      eqeqeq: "error",
      "no-nested-ternary": "error",
      "import/no-restricted-paths": ["error", { zones: importZones }],
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", ["parent", "sibling", "index"]],
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
      "@typescript-eslint/no-empty-object-type": ["error", { allowInterfaces: "with-single-extends" }],
      // An adapter may implement an asynchronous interface with synchronous calls.
      "@typescript-eslint/require-await": "off",
    },
  },
  {
    files: ["App.tsx", "src/**", "dev/**"],
    plugins: { "react-hooks": reactHooks },
    rules: reactHooks.configs.flat.recommended.rules,
  },
  {
    files: [...TEST_FILES, ...JAVASCRIPT_FILES],
    extends: [typescript.configs.disableTypeChecked],
    rules: {
      "import/no-restricted-paths": "off",
      "@typescript-eslint/explicit-function-return-type": "off",
      "@typescript-eslint/no-require-imports": "off",
    },
  },
  {
    files: JAVASCRIPT_FILES,
    languageOptions: {
      globals: { __dirname: "readonly", module: "writable", process: "readonly", require: "readonly" },
    },
  },
);
