/** A Babel plugin that does for Jest what Metro does for a phone: import() finds its module already there. */
module.exports = ({template}) => ({
    visitor: {
        Import({parentPath: call}) {
            call.replaceWith(template.expression.ast`Promise.resolve().then(() => require(${call.node.arguments[0]}))`);
        },
    },
});
