export default {name: 'keys'};
