/** A stand-in for DNS that knows only what it is told: `resolver.records.set('TXT example.org', [['v=spf1 -all']])`. */
export function createResolver() {
    async function resolver(name, type) {
        const answer = resolver.records.get(`${type} ${name.toLowerCase()}`);
        if (answer instanceof Error) throw answer;
        if (!answer) throw Object.assign(new Error(`No ${type} record`), {code: 'ENOTFOUND'});
        return answer;
    }
    resolver.records = new Map();
    return resolver;
}
