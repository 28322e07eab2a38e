export default {
    needs: 'post',
    async run(node, request, reply) {
        const {mediaType, text} = await node.post(request);
        return reply.type(mediaType).send(text);
    },
};
