export default {name: 'drive'};
