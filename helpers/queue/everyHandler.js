// Each of these registers its handlers as it runs. Work left from the last start must not wait until one is used.
import '../compose/drafts';
import '../compose/outbox';
import '../drive/sending';
import '../mail/changes';
