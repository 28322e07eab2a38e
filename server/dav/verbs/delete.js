export default {
    needs: 'remove',
    async run(node, request, reply, guard) {
        await node.remove(request, guard);
        return reply.code(204).send();
    },
};
