import { writeFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import { delay, noop } from 'es-toolkit';
import { scratchPath } from '../mediaFiles';

/** A message's first word names the attempt that sent it, and outlives an edit. */
export const tokenIn = (text = '') => text.split(' ')[0];

function tinyPhoto() {
  const path = scratchPath('jpg');
  writeFileSync(path, 'pixels');
  return { kind: 'photo', uri: pathToFileURL(path).href, width: 4, height: 3, placeholder: null };
}

/** An attempt that a kill cuts short is neither accepted nor refused. */
export function send(
  world,
  device,
  conversationId = world.pick(device.phone.chat.inbox.get().chats).id,
) {
  const { chat, signal } = device.phone;
  const token = `<${world.attempts.length}>`;
  const isPhoto = world.random() < (device.failsUploads ? 0.5 : 0.02);
  const attempt = { token, device, conversationId, isPhoto };
  world.attempts.push(attempt);

  const sending = isPhoto
    ? chat.sendMedia(conversationId, [tinyPhoto()], { caption: token })
    : chat.sendText(conversationId, token);
  return sending.then(
    () => void (attempt.isAccepted = !signal.aborted),
    () => void (attempt.isRefused = !signal.aborted),
  );
}

/** One of the recent messages that fit, if this device has it by now. */
async function pickMessage(world, device, fits = () => true) {
  const attempt = world.pick(world.attempts.slice(-40).filter(fits));
  const [message] = attempt ? await device.phone.chat.searchMessages(attempt.token) : [];
  return message && { attempt, message };
}

const isUntouchedOwn = (device) => (attempt) =>
  attempt.device.uid === device.uid && !attempt.revisedId;

async function edit(world, device) {
  const { attempt, message } = (await pickMessage(world, device, isUntouchedOwn(device))) ?? {};
  if (!message || attempt.revisedId) return;
  attempt.revisedId = message.id;
  await device.phone.chat.edit(message, `${attempt.token} edited`);
  attempt.isEdited = true;
}

async function deleteForEveryone(world, device) {
  const { attempt, message } = (await pickMessage(world, device, isUntouchedOwn(device))) ?? {};
  if (!message || attempt.revisedId) return;
  attempt.revisedId = message.id;
  await device.phone.chat.deleteForEveryone(message);
  attempt.isDeleted = true;
}

export const FIRST_REACTION = '👍';

/** Reacts twice over, so that the order of the two is tested. */
async function react(world, device) {
  const { attempt, message } = (await pickMessage(world, device)) ?? {};
  if (!message || attempt.reactorId) return;
  const { chat } = device.phone;
  attempt.reactorId = device.uid;
  await chat.react(message, FIRST_REACTION);
  await chat.react(message, '🎉');
  attempt.emoji = '🎉';
}

async function deleteForMe(world, device) {
  const found = await pickMessage(world, device);
  if (found) await device.phone.chat.deleteForMe(found.message);
}

async function read(world, device) {
  const { id } = world.pick(device.phone.chat.inbox.get().chats);
  const key = device.uid + id;
  if (world.viewedAt.get(key) === Infinity) return;
  world.viewedAt.set(key, Infinity);
  const leave = device.phone.chat.view(id);
  await delay(60);
  leave();
  world.viewedAt.set(key, Date.now());
}

const ASIDES = [read, read, react, react, react, edit, edit, deleteForMe, deleteForEveryone];

/** Something else that members do between messages. A fault may refuse it, and then nothing is expected of it. */
export function doAside(world, device) {
  world.pick(ASIDES)(world, device).catch(noop);
}
