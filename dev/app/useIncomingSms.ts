import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 1000;
const DISPLAY_DURATION_MS = 15_000;

interface InboxMessage {
  id: number;
  phone: string;
  text: string;
}

async function fetchLatestMessage(inboxUrl: string): Promise<InboxMessage | undefined> {
  const { messages }: { messages: InboxMessage[] } = await (await fetch(inboxUrl)).json();
  return messages.sort((first, second) => first.id - second.id).at(-1);
}

/** Polls the dev server's inbox for a message sent after the app started. */
export function useIncomingSms(inboxUrl: string): {
  message?: InboxMessage;
  dismissMessage: () => void;
} {
  const [message, setMessage] = useState<InboxMessage>();

  useEffect(() => {
    let isFirstPoll = true;
    let latestId: number | undefined;
    async function pollInbox(): Promise<void> {
      try {
        const latestMessage = await fetchLatestMessage(inboxUrl);
        if (!isFirstPoll && latestMessage?.id !== latestId) setMessage(latestMessage);
        isFirstPoll = false;
        latestId = latestMessage?.id;
      } catch {
        // The dev server is down; the next poll tries again.
      }
    }
    void pollInbox();
    const timer = setInterval(pollInbox, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [inboxUrl]);

  useEffect(() => {
    const timer = setTimeout(() => setMessage(undefined), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return { message, dismissMessage: () => setMessage(undefined) };
}
