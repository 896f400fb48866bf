// Metro compiles global.css; Jest renders class names without styles.
module.exports = {}
