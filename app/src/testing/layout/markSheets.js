const { relative } = require('node:path');

/** The components that take content of their own. Confirm and ChoiceSheet count once each, as a use of Sheet. */
const SHEETS = ['Sheet', 'AskingSheet', 'DraftSheet'];
const SOURCE = `${__dirname}/../..`;

/** A Babel plugin. It tells each sheet where it is written, so that the layout test knows which it has seen. */
module.exports = ({ types }) => ({
  visitor: {
    Program(program, { filename }) {
      program.traverse({
        JSXOpeningElement({ node }) {
          if (!SHEETS.includes(node.name.name)) return;
          const site = types.stringLiteral(`${relative(SOURCE, filename)}:${node.loc.start.line}`);
          node.attributes.push(types.jsxAttribute(types.jsxIdentifier('writtenAt'), site));
        },
      });
    },
  },
});

Object.assign(module.exports, { SHEETS, SOURCE });
