/* Preloaded into Orthanc 1.10, which listens on every interface and has no setting for the address. */
#define _GNU_SOURCE
#include <netinet/in.h>
#include <sys/syscall.h>
#include <unistd.h>

int bind(int descriptor, __CONST_SOCKADDR_ARG address, socklen_t length) {
  const struct sockaddr_in *requested = address.__sockaddr_in__;
  if (requested->sin_family != AF_INET) return syscall(SYS_bind, descriptor, requested, length);

  struct sockaddr_in loopback = *requested;
  loopback.sin_addr.s_addr = htonl(INADDR_LOOPBACK);
  return syscall(SYS_bind, descriptor, &loopback, sizeof loopback);
}
