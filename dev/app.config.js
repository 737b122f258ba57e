const productionConfig = require('../app.config');

module.exports = { ...productionConfig, platforms: ['ios', 'android', 'web'] };
