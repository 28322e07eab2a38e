export default {name: 'mail'};
