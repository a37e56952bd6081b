package integration

import (
	"io"
	"net"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

// outageProxy simulates an outage of the server behind it, which other tests may be using.
type outageProxy struct {
	address *net.TCPAddr

	mutex       sync.Mutex
	isAvailable bool
	connections []net.Conn
}

func listenOnLoopback(t *testing.T) net.Listener {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	return listener
}

func startOutageProxy(t *testing.T, targetAddress string) *outageProxy {
	t.Helper()
	listener := listenOnLoopback(t)
	proxy := &outageProxy{address: listener.Addr().(*net.TCPAddr), isAvailable: true}
	t.Cleanup(func() { proxy.setAvailability(false) })
	go func() {
		for {
			inbound, err := listener.Accept()
			if err != nil {
				return
			}
			go proxy.forwardConnection(inbound, targetAddress)
		}
	}()
	return proxy
}

// setAvailability closes all current and new connections while isAvailable is false.
func (p *outageProxy) setAvailability(isAvailable bool) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isAvailable = isAvailable
	if !isAvailable {
		for _, connection := range p.connections {
			_ = connection.Close()
		}
	}
}

func (p *outageProxy) admitConnection(connection net.Conn) bool {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.connections = append(p.connections, connection)
	return p.isAvailable
}

func (p *outageProxy) forwardConnection(inbound net.Conn, targetAddress string) {
	defer func() { _ = inbound.Close() }()
	if !p.admitConnection(inbound) {
		return
	}
	outbound, err := net.Dial("tcp", targetAddress)
	if err != nil {
		return
	}
	go func() {
		_, _ = io.Copy(outbound, inbound)
		_ = outbound.Close()
	}()
	_, _ = io.Copy(inbound, outbound)
}
